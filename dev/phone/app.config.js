const { name, slug, version, scheme, platforms, userInterfaceStyle } = require('@lineside/mobile/app.config.js');

// Only the manifest that Metro serves. The native app is built from mobile/.
module.exports = {
    name,
    slug,
    version,
    scheme,
    platforms,
    userInterfaceStyle,
    extra: { setup: JSON.parse(process.env.LINESIDE_DEV_SETUP ?? '{}') },
};
