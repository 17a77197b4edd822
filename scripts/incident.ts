import { packIncident } from './incident/pack-incident';
import { runCommand } from './lib/command';

runCommand('incident', packIncident);
