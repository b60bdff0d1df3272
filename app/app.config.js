/** The server's own paths (reply pages, feeds) are left out, and stay in the browser. */
const APP_PATHS = ['/join/', '/guardian/', '/teams/'];

/** Adds to app.json what lets links to the build's server open the app. Only HTTPS links can. */
module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_API_URL;
  if (!server?.startsWith('https://')) return config;
  const { hostname } = new URL(server);
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_PATHS.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
        },
      ],
    },
  };
};
