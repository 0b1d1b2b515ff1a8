export function serverAddress() {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address)
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then build again");
  return address;
}
