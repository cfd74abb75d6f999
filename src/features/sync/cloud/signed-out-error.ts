export class SignedOutError extends Error {
  override name = 'SignedOutError';

  constructor(provider: string) {
    super(`No account grants access to cloud provider ${provider}`);
  }
}
