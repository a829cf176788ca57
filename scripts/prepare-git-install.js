// npm runs `prepare` after every install, but only an install from a git URL needs the build here.
// npm marks that one, and no other, with this variable.
if (process.env._PACOTE_NO_PREPARE_) await import('./build.js');
