import { existsSync } from 'node:fs';
import path from 'node:path';
import { exitWithError } from './common.mjs';

const JAR_DIRECTORY = process.env.JAR_DIRECTORY ?? '/usr/share/java';
const DEBIAN_PACKAGES = { gson: 'libgoogle-gson-java', hamcrest: 'junit4', junit4: 'junit4' };

/** Returns the class path of the named JAR files. Exits when one is missing. */
export function getClasspath(jarNames) {
  const jarPaths = jarNames.map(name => {
    const jarPath = path.join(JAR_DIRECTORY, `${name}.jar`);
    if (!existsSync(jarPath)) {
      exitWithError(
        `${jarPath} is missing. Install ${DEBIAN_PACKAGES[name]}, or set JAR_DIRECTORY.`,
      );
    }
    return jarPath;
  });
  return jarPaths.join(path.delimiter);
}
