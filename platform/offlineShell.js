/** An installed app carries its own code, so there is nothing to keep for starting offline. */
export function keepAppForOffline() {}
