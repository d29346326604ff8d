// Runs ktlint, which also reports syntax errors. Pass --format to correct the formatting.
import { runCommand } from './common.mjs';

runCommand('ktlint', ['--relative', ...process.argv.slice(2), 'android/app/src/**/*.kt']);
console.log('ktlint found no problem.');
