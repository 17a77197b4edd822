import Constants from 'expo-constants';
import { Component } from 'react';
import { Platform, View } from 'react-native';

import { beforeEachTest } from '#test/reset';

export const fakeMaps = {
  /** The mounted maps and markers, each with what the native view would show. */
  maps: [],
  markers: [],
  get car() {
    return this.markers.find((marker) => marker.props.testID === 'car-marker');
  },
};

beforeEachTest(() => Object.assign(fakeMaps, { maps: [], markers: [] }));

const without = (list, item) => list.filter((other) => other !== item);

export default class MapView extends Component {
  state = { ready: false };
  region = this.props.initialRegion;
  camera = this.props.initialCamera;
  renders = 0;
  animations = 0;

  componentDidMount() {
    if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) {
      throw new Error('API key not found.');
    }
    fakeMaps.maps.push(this);
    this.setState({ ready: true }, this.props.onMapReady);
  }

  componentWillUnmount() {
    fakeMaps.maps = without(fakeMaps.maps, this);
  }

  /** iOS drops the native map under `display: 'none'`, and makes a new one when it is shown. */
  showAgain() {
    if (Platform.OS === 'ios') this.dragTo(this.props.initialRegion);
  }

  animateToRegion(region) {
    this.animations++;
    this.dragTo(region);
  }

  /** Apple's map stays north up unless it may rotate. */
  setCamera(camera) {
    const fixed = Platform.OS === 'ios' && this.props.rotateEnabled === false;
    this.camera = { ...this.camera, ...camera, ...(fixed && { heading: 0 }) };
  }

  dragTo(region) {
    this.region = region;
    const overMeridian = Math.abs(region.longitude) + region.longitudeDelta / 2 > 180;
    const wrapDeg = Platform.OS === 'android' && overMeridian ? 360 : 0;
    this.props.onRegionChangeComplete?.(
      { ...region, longitudeDelta: region.longitudeDelta - wrapDeg },
      {},
    );
  }

  tap({ lat, lon }) {
    this.props.onPress?.({ nativeEvent: { coordinate: { latitude: lat, longitude: lon } } });
  }

  render() {
    this.renders++;
    return <View testID="tile-map">{this.state.ready && this.props.children}</View>;
  }
}

export class Marker extends Component {
  coordinate = this.props.coordinate;

  componentDidMount() {
    fakeMaps.markers.push(this);
  }

  componentDidUpdate({ coordinate: before }) {
    const now = this.props.coordinate;
    if (now.latitude !== before.latitude || now.longitude !== before.longitude) {
      this.coordinate = now;
    }
  }

  componentWillUnmount() {
    fakeMaps.markers = without(fakeMaps.markers, this);
  }

  /** Apple's map ignores `rotation`. */
  get rotationDeg() {
    return Platform.OS === 'ios' ? 0 : (this.props.rotation ?? 0);
  }

  setCoordinates(coordinate) {
    this.coordinate = coordinate;
  }

  redraw() {}

  hideCallout() {
    this.showsCallout = false;
  }

  /** The map hears nothing of it. */
  tap() {
    this.showsCallout = Boolean(this.props.title);
    this.props.onPress?.({ nativeEvent: { action: 'marker-press', coordinate: this.coordinate } });
  }

  render() {
    // The native marker is one element to a screen reader, named by its title alone.
    const { testID, title, children } = this.props;
    return (
      <View testID={testID} accessibilityLabel={title} onPress={() => this.tap()}>
        {children}
      </View>
    );
  }
}

export function Polyline(props) {
  return <View testID="polyline" {...props} />;
}
