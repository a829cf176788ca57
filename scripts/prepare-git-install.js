import { install } from './lib/prepare.js';

// npm runs `prepare` after every install, but only an install from a git URL needs the build here.
// npm marks that one, and no other, with this variable.
if (process.env._PACOTE_NO_PREPARE_) {
  // npm has just installed the packages. Installing again would run this script again, without end.
  await install(() => undefined);
  await import('./build.js');
}
