export type Credit = {
  title: string;
  paragraphs: string[];
  links: { label: string; url: string }[];
};

/** What the app holds or uses that does not come from npm. */
export const CREDITS: Credit[] = [
  {
    title: 'FFmpeg',
    paragraphs: [
      'This app uses FFmpeg 6.0 and FFmpegKit 6.0.6 (the min build), unchanged and as shared libraries, under the GNU Lesser General Public License, version 3. You may replace these libraries with your own builds.',
      'FFmpeg is copyright the FFmpeg developers. FFmpegKit is copyright Taner Sener and its contributors. On Android it includes smart-exception-java, copyright Taner Sener, under the BSD 3-Clause licence.',
    ],
    links: [
      { label: 'FFmpeg source code', url: 'https://github.com/arthenica/FFmpeg/tree/n6.0' },
      {
        label: 'FFmpegKit source code for iOS',
        url: 'https://github.com/maitrungduc1410/ffmpeg-kit/tree/ios-6.0.6',
      },
      {
        label: 'FFmpegKit source code for Android',
        url: 'https://github.com/maitrungduc1410/ffmpeg-kit/tree/android-6.0.6',
      },
    ],
  },
  {
    title: 'OpenStreetMap',
    paragraphs: [
      'Streets, routes and places come from your own regions or server, whose map data is © OpenStreetMap contributors, under the Open Database License.',
    ],
    links: [{ label: 'OpenStreetMap copyright', url: 'https://www.openstreetmap.org/copyright' }],
  },
  {
    title: 'Speed sign training data',
    paragraphs: [
      'GTSRB: J. Stallkamp, M. Schlipsing, J. Salmen and C. Igel, “The German Traffic Sign Recognition Benchmark: A multi-class classification competition”, IJCNN 2011. Institut für Neuroinformatik, Ruhr-Universität Bochum.',
      'GTSDB: S. Houben, J. Stallkamp, J. Salmen, M. Schlipsing and C. Igel, “Detection of Traffic Signs in Real-World Images: The German Traffic Sign Detection Benchmark”, IJCNN 2013.',
      'Road Sign Detection: Andrew Maranhão, 2020, CC0 1.0. Its boxes are the source’s; the numbers on its signs are model-labelled.',
      'Used for measuring only, and not in the app: US frames by Michael Gallacher (GPL 3) and a road video by Udacity, Inc. (MIT).',
    ],
    links: [],
  },
  {
    title: 'Inter',
    paragraphs: [
      'Export stamps are set in Inter, copyright 2016 The Inter Project Authors, under the SIL Open Font License 1.1.',
    ],
    links: [{ label: 'The Inter project', url: 'https://github.com/rsms/inter' }],
  },
  {
    title: 'Native components',
    paragraphs: [
      'The libraries below bring native components of their own. Among them are TensorFlow Lite and LiteRT, AndroidX with CameraX and Media3, Kotlin, Moshi, OkHttp, Zip4j and Folly (Apache 2.0), Valhalla, valhalla-mobile, Hermes, SDWebImage and SSZipArchive (MIT), and SQLite (public domain).',
      'The map is Apple Maps on iOS and Google Maps on Android, each under its maker’s terms.',
    ],
    links: [],
  },
];
