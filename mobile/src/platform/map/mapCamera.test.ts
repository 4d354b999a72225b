import {getCameraStop} from './mapCamera.ts';

const MADRID = {lat: 40.4, lng: -3.7};
const VALENCIA = {lat: 39.5, lng: -0.4};
const SEVILLE = {lat: 37.4, lng: -6};

test('fits the markers and not the user position', () => {
  expect(getCameraStop([MADRID, VALENCIA], SEVILLE).bounds).toEqual({ne: [-0.4, 40.4], sw: [-3.7, 39.5]});
});

test('shows markers that share one position at street level', () => {
  expect(getCameraStop([MADRID, MADRID], null)).toEqual({centerCoordinate: [-3.7, 40.4], zoomLevel: 16});
});

test('centers on the user when there are no markers', () => {
  expect(getCameraStop([], SEVILLE).centerCoordinate).toEqual([-6, 37.4]);
});

test('shows Spain when there are no markers and no user position', () => {
  expect(getCameraStop([], null).bounds).toEqual({ne: [3.3, 43.8], sw: [-9.3, 36]});
});
