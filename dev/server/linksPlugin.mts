import type { Plugin } from 'vite';

const LINKS = {
  'First launch': '?data=empty',
  'Demo data': '?data=demo&locale=en',
  'Demo in Arabic': '?data=demo&locale=ar',
  'Large data': '?data=large',
};

/** Prints the preview's starting points in place of Vite's bare address. */
export function createLinksPlugin(): Plugin {
  return {
    name: 'jawla:links',
    configureServer(server) {
      server.printUrls = () => {
        const baseUrl = server.resolvedUrls?.local[0];
        for (const [label, query] of Object.entries(LINKS)) {
          server.config.logger.info(`  ${label.padEnd(16)}${baseUrl}${query}`);
        }
      };
    },
  };
}
