import { runPoetryOrExit } from './poetry';

// npm runs scripts in the package root. INIT_CWD is the caller's directory, for relative paths.
runPoetryOrExit(['curlprint', ...process.argv.slice(2)], process.env.INIT_CWD ?? process.cwd());
