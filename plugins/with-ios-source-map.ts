import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const SOURCE_MAP_SETTING = 'export SOURCEMAP_FILE="$PROJECT_DIR/main.jsbundle.map"';

/** Moves the debug information of an iOS release bundle into a source map, as an Android release does by default. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, '.xcode.env');
      if (!readFileSync(filePath, 'utf8').includes(SOURCE_MAP_SETTING))
        appendFileSync(filePath, `\n${SOURCE_MAP_SETTING}\n`);
      return modConfig;
    },
  ]);

export default withIosSourceMap;
