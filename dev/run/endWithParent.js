// Loaded into each child, so that none outlives a dev command that was killed before it could stop them.
process.on('disconnect', () => process.exit(1));
// Listening must not keep a child alive that has finished. A child's worker threads load this too, and have no channel.
process.channel?.unref();
