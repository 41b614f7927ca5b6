export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled");
  return apiUrl;
}
