/** The web app is served by its own server. */
export const serverAddress = () => window.location.origin;
