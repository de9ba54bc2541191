import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const RECORDING_DIRECTORY = 'screenshots/recordings';

/**
 * A recording describes the moment of a screenshot: the `user`, the navigation `route`, the
 * registered `routeNames` and the bodies of the GET `responses` so far, by path.
 */
export function saveRecording(name, recording) {
  mkdirSync(RECORDING_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(RECORDING_DIRECTORY, `${name}.json`),
    JSON.stringify({ name, ...recording }),
  );
}

export function readRecordings() {
  return readdirSync(RECORDING_DIRECTORY).map((fileName) =>
    JSON.parse(readFileSync(path.join(RECORDING_DIRECTORY, fileName), 'utf8')),
  );
}

/** One recording of each screen that opens over the tabs. */
export function readScreenRecordings() {
  const recordings = readRecordings().filter(
    ({ user, route, routeNames }) =>
      user && ['Tabs', route.name].every((name) => routeNames.includes(name)),
  );
  return [...new Map(recordings.map((recording) => [recording.route.name, recording])).values()];
}
