export async function fetchBlob(objectUrl: string): Promise<Blob> {
  const response = await fetch(objectUrl);
  return response.blob();
}
