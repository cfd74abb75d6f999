import { fillField, pressButton, pressControl } from '@test/render-app';

export async function startPracticeFromHome() {
  await pressButton(/Cell Biology/);
  await pressButton('Practice');
}

export async function submitOption(option: string) {
  await pressControl('radio', option);
  await pressButton('Submit');
}

export async function submitText(response: string) {
  await fillField('Your answer', response);
  await pressButton('Submit');
}

export async function missAndContinue() {
  await pressButton('I don’t know');
  await pressButton('Next');
}
