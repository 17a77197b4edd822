import { buildWeb } from '../scripts/lib/web-build';

/** Before the workers start, so that no build competes with a recording, or with another build. */
export default function buildEditions() {
  buildWeb('demo');
  buildWeb('release');
}
