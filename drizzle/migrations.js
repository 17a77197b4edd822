// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_first_release.sql';
import m0001 from './0001_trip_timeline.sql';
import m0002 from './0002_place_first_release_clips.sql';
import m0003 from './0003_find_clips_fast.sql';
import m0004 from './0004_open_trip_and_uptime.sql';
import m0005 from './0005_repairs_and_sidecars.sql';
import m0006 from './0006_destination_door.sql';
import m0007 from './0007_export_spans.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007
    }
  }
  