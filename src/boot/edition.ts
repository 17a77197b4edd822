import type { Edition } from './edition.types';

export const edition: Edition = {};
