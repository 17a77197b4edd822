import { runCommand } from './lib/command';
import { stampVideo } from './overlay/stamp-video';

runCommand('overlay', stampVideo);
