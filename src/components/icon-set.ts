import type { SFSymbol } from 'expo-symbols';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Download from 'lucide-react-native/icons/download';
import Film from 'lucide-react-native/icons/film';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HistoryGlyph from 'lucide-react-native/icons/history';
import Hospital from 'lucide-react-native/icons/hospital';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mail from 'lucide-react-native/icons/mail';
import MapGlyph from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Pause from 'lucide-react-native/icons/pause';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Play from 'lucide-react-native/icons/play';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Signpost from 'lucide-react-native/icons/signpost';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SquareParking from 'lucide-react-native/icons/square-parking';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** Each icon as an SF Symbol, for iOS, and as a Lucide glyph, for everywhere else. */
export const ICON_SET = {
  record: ['video.fill', Video],
  cameraOff: ['video.slash.fill', VideoOff],
  history: ['clock.arrow.circlepath', HistoryGlyph],
  settings: ['gearshape.fill', Settings],
  snapshot: ['camera.fill', Camera],
  map: ['map.fill', MapGlyph],
  dim: ['moon.fill', Moon],
  navigate: ['location.north.fill', Navigation2],
  protected: ['lock.fill', Lock],
  unprotected: ['lock.open.fill', LockOpen],
  microphoneOff: ['mic.slash.fill', MicOff],
  locationOff: ['location.slash.fill', MapPinOff],
  place: ['mappin.and.ellipse', MapPin],
  recent: ['clock', Clock],
  search: ['magnifyingglass', Search],
  offline: ['wifi.slash', WifiOff],
  flag: ['flag.checkered', Flag],
  voice: ['speaker.wave.2.fill', Volume2],
  voiceOff: ['speaker.slash.fill', VolumeX],
  close: ['xmark', X],
  back: ['chevron.left', ChevronLeft],
  forward: ['chevron.right', ChevronRight],
  plus: ['plus', Plus],
  minus: ['minus', Minus],
  info: ['info.circle.fill', Info],
  success: ['checkmark.circle.fill', CircleCheck],
  warning: ['exclamationmark.triangle.fill', TriangleAlert],
  error: ['exclamationmark.circle.fill', CircleAlert],
  play: ['play.fill', Play],
  pause: ['pause.fill', Pause],
  rewind: ['gobackward', RotateCcw],
  skip: ['goforward', RotateCw],
  frameBack: ['backward.frame.fill', StepBack],
  frameForward: ['forward.frame.fill', StepForward],
  previous: ['backward.end.fill', SkipBack],
  next: ['forward.end.fill', SkipForward],
  zoomIn: ['plus.magnifyingglass', ZoomIn],
  zoomOut: ['minus.magnifyingglass', ZoomOut],
  fit: ['arrow.up.left.and.arrow.down.right', Maximize2],
  export: ['square.and.arrow.up', Share],
  save: ['square.and.arrow.down', Download],
  delete: ['trash.fill', Trash2],
  calendar: ['calendar', CalendarSearch],
  check: ['checkmark', Check],
  film: ['film', Film],
  speeding: ['speedometer', Gauge],
  recovered: ['lifepreserver', LifeBuoy],
  impact: ['bolt.fill', Zap],
  brake: ['arrow.down.to.line', ChevronsDown],
  accelerate: ['arrow.up.to.line', ChevronsUp],
  battery: ['battery.25', BatteryLow],
  storage: ['internaldrive', HardDrive],
  fuel: ['fuelpump.fill', Fuel],
  charger: ['bolt.car.fill', PlugZap],
  parking: ['parkingsign', SquareParking],
  repair: ['wrench.fill', Wrench],
  car: ['car.fill', Car],
  hospital: ['cross.fill', Hospital],
  pharmacy: ['pills.fill', Pill],
  police: ['shield.fill', Shield],
  train: ['tram.fill', TrainFront],
  airport: ['airplane', Plane],
  ferry: ['ferry.fill', Ship],
  hotel: ['bed.double.fill', BedDouble],
  campsite: ['tent.fill', Tent],
  food: ['fork.knife', Utensils],
  cafe: ['cup.and.saucer.fill', Coffee],
  shop: ['cart.fill', ShoppingCart],
  money: ['banknote.fill', Banknote],
  post: ['envelope.fill', Mail],
  toilets: ['toilet.fill', Toilet],
  school: ['graduationcap.fill', GraduationCap],
  landmark: ['building.columns.fill', Landmark],
  town: ['building.2.fill', Building2],
  street: ['signpost.right.fill', Signpost],
} as const satisfies Record<string, readonly [SFSymbol, LucideIcon]>;

export type IconName = keyof typeof ICON_SET;
