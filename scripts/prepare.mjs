// npm runs "prepare" before it packs this folder, which it also does to install from a git URL; both need dist/.
// It runs it after an install in a checkout too, and there the build can wait until something is started.
import { execSync } from 'node:child_process';

const isInstallInCheckout =
  ['ci', 'install'].includes(process.env.npm_command) &&
  process.env.npm_config_local_prefix === process.cwd();
if (!isInstallInCheckout) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
