import { getDefaultConfig, mergeConfig, type MetroConfig } from '@react-native/metro-config';
import type { RequestHandler } from 'express';
import Metro from 'metro';
import type { ConfigT } from 'metro-config';
import { availableParallelism } from 'node:os';

import { projectRoot } from '../paths';

const entryPath = 'dev/preview/index.tsx';

/** Bundles for the browser with the phone's Babel configuration. */
function createMetroConfig(): ConfigT {
  const overrides: MetroConfig = {
    maxWorkers: Math.ceil(availableParallelism() / 2),
    reporter: {
      update: event => {
        if (event.type === 'bundling_error') console.error(event.error.message);
      },
    },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          // CommonJS builds are preferred, since Metro does not transform `import.meta`.
          { ...context, preferNativePlatform: false, isESMImport: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      // The default is an absolute path, which ties the transform cache to one checkout.
      asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    },
    watchFolders: [projectRoot],
  };
  return mergeConfig(getDefaultConfig(projectRoot), overrides);
}

export async function buildBundle(): Promise<string> {
  const { code } = await Metro.runBuild(createMetroConfig(), {
    entry: entryPath,
    platform: 'web',
    minify: false,
  });
  return code;
}

/** Watches the sources and answers with the current development bundle and its source map. */
export async function createBundleMiddleware(): Promise<RequestHandler> {
  const { metroServer } = await Metro.createConnectMiddleware(createMetroConfig());
  return (request, response, next) => {
    if (request.path === '/preview/app.js') {
      request.url = `/${entryPath.replace('.tsx', '.bundle')}?platform=web&dev=true`;
    } else if (!/^\/(dev\/preview|assets)\//.test(request.path)) {
      return next();
    }
    metroServer.processRequest(request, response, next);
  };
}
