const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const APP_DIR = path.join(__dirname, '../..');

/** A Jest transformer that compiles global.css as Metro does for a phone, so that classes become real styles. */
exports.createTransformer = ({ platform }) => ({
  getCacheKey(css) {
    const sources = readdirSync(path.join(APP_DIR, 'src'), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => path.join('src', file));
    const hash = createHash('sha256').update(platform).update(css);
    for (const file of [__filename, 'tailwind.config.js', ...sources])
      hash.update(readFileSync(path.resolve(APP_DIR, file)));
    return hash.digest('hex');
  },

  process(_css, file) {
    const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
    const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
    const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', file], {
      cwd: APP_DIR,
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    });
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    return {
      code: `
        require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`,
    };
  },
});
