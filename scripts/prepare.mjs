// npm runs "prepare" before it packs this folder, which it also does to install from a git URL; both need dist/.
// It runs it after an install in a checkout too, and there the build can wait until something is started.
import { execSync } from 'node:child_process';

// Under -g, npm links its temporary clone over the folder that it is filling (github.com/npm/cli/issues/6984).
const gitUrl = process.env._PACOTE_NO_PREPARE_;
if (gitUrl && process.env.npm_config_global === 'true' && !process.env.npm_config_install_links) {
  console.error(`npm cannot build a global install from git. Run "npm pack ${gitUrl}" and install that file`);
  process.exit(1);
}

const isInstallInCheckout =
  ['ci', 'install'].includes(process.env.npm_command) &&
  process.env.npm_config_local_prefix === process.cwd();
if (!isInstallInCheckout) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
