/** A rejection handler for background work that has no caller to tell, and is tried again later. */
export const reportFailure = (task) => (error) => console.warn(`Could not ${task}:`, error);
