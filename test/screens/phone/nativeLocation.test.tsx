// From the screens, through the phone's services and Expo's JavaScript, to fake native modules.
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import {
  countRotationListeners,
  emitHeading,
  emitLocation,
  emitLocationError,
  locationModule,
  rotateScreen,
} from '../../fakes/native/locationModules';
import {
  advanceTime,
  expectText,
  expectValues,
  pressButton,
  pressText,
  renderProject,
} from '../../support/screenSteps';
import { buildSite, getSiteCoords } from '../../support/site';

/** GeoConvert gives a convergence of 0.998° at the site, so this true heading is grid east. */
const GRID_EAST = 90.998;

async function renderOnPhone(path, contents) {
  const { createLocationServices } = await import('@/platform/phone/location');
  return renderProject(path, contents, createLocationServices());
}

async function deliverFix(coords, options) {
  await waitFor(() =>
    expect([...locationModule.watches.values()]).toContain('Expo.locationChanged'),
  );
  await advanceTime(10);
  await act(async () => emitLocation(coords, options));
}

describe('position', () => {
  const renderCapture = () =>
    renderOnPhone('/capture', { project: buildSite({ receiverHeightReference: null }).project });

  async function savePoint(store, name) {
    await pressButton('Save');
    await expectText(`Captured ${name}`);
    await waitFor(() => expect(screen.queryByText('Name this point')).not.toBeOnTheScreen());
    return (await store.getPoints('site')).all.at(-1);
  }

  test('a refusal starts no watch, and a permission from Settings starts one', async () => {
    locationModule.isGranted = false;
    await renderCapture();
    await expectText('Location permission denied');
    expect(locationModule.watchPositionImplAsync).not.toHaveBeenCalled();

    locationModule.isGranted = true;
    await advanceTime(2000);
    await deliverFix(getSiteCoords(1, 2));
    await expectValues('readout', { E: '334401.000', N: '6251002.000' });
    expect(locationModule.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('a receiver that goes silent or fails gives no point, and its next fix is used', async () => {
    await renderCapture();
    await deliverFix(getSiteCoords(1, 2), { mocked: true });
    await expectValues('readout', { E: '334401.000' });
    await advanceTime(6000);
    await expectText('GPS signal lost');
    await pressButton('Capture. There is no current GPS position');
    expect(screen.queryByText('Name this point')).not.toBeOnTheScreen();

    await act(async () => emitLocationError('Cannot obtain current location'));
    await advanceTime(2000);
    await deliverFix(getSiteCoords(7, 2), { mocked: true });
    await expectValues('readout', { E: '334407.000' });
    expect(screen.getByLabelText('Capture')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test("a mock location has the receiver's kind of height, and the phone's own is ellipsoidal", async () => {
      const { store } = await renderCapture();
      await deliverFix(getSiteCoords(1, 2, 52), { mocked: true });
      await expectText('External receiver');
      await pressButton('Capture');
      await pressText('Height above sea level');
      expect(await savePoint(store, 'P1')).toMatchObject({
        e: expect.closeTo(334401, 3),
        n: expect.closeTo(6251002, 3),
        z: 50,
        observation: { mocked: true, horizontalAccuracy: 0.014, verticalAccuracy: 0.022 },
      });

      await deliverFix(getSiteCoords(5, 2, 52));
      await pressButton('Capture');
      // The geoid is 22.42 m above the ellipsoid at Sydney, and the pole is 2 m high.
      expect(await savePoint(store, 'P2')).toMatchObject({
        z: expect.closeTo(27.58, 1),
        observation: { mocked: false },
      });
    });

    test('a phone without Google Play services says so', async () => {
      locationModule.getCurrentPositionAsync.mockRejectedValue(
        new Error('17: API: LocationServices.API is not available on this device.'),
      );
      await renderCapture();
      await expectText('Finding position');
      await advanceTime(2000);
      await expectText('Google Play services is missing');
    });
  } else {
    test("an accessory's fix is not marked as mocked, and its height is above sea level", async () => {
      const { store } = await renderCapture();
      await deliverFix(getSiteCoords(1, 2, 52), { mocked: true });
      await pressButton('Capture');
      expect(await savePoint(store, 'P1')).toMatchObject({
        e: expect.closeTo(334401, 3),
        z: 50,
        observation: { heightReference: 'seaLevel' },
      });
    });
  }
});

describe('compass', () => {
  const deliverHeading = (values) =>
    act(async () => emitHeading({ magHeading: 0, accuracy: 3, ...values }));

  /** The target is 3 m east and 4 m north of the position. */
  async function renderStakeout() {
    const site = buildSite();
    await renderOnPhone(`/stakeout?pointId=${site.points[0].id}`, site);
    await deliverFix(getSiteCoords(-3, -4));
    await expectValues('guidance', { North: '4.000', East: '3.000' });
    await waitFor(() => expect(countRotationListeners()).toBe(1));
  }

  test('guidance follows the top of the screen in each rotation, and stops on leaving', async () => {
    await renderStakeout();
    await deliverHeading({ trueHeading: GRID_EAST });
    await expectValues('guidance', { Forward: '3.000', Left: '4.000' });
    // With the top of the device to the east and on the left, the user faces south.
    await act(async () => rotateScreen('left'));
    await expectValues('guidance', { Back: '4.000', Left: '3.000' });
    await act(async () => rotateScreen('right'));
    await expectValues('guidance', { Forward: '4.000', Right: '3.000' });

    await act(async () => router.push('/project/site/settings'));
    expect([locationModule.watches.size, countRotationListeners()]).toEqual([0, 0]);
  });

  test('a magnetic heading is corrected, and an uncalibrated one is labelled', async () => {
    await renderStakeout();
    // The declination at Sydney is about 12.8° east. 0.01 m at this distance is 0.15°.
    await deliverHeading({ trueHeading: -1, magHeading: GRID_EAST - 12.8, accuracy: 1 });
    await expectValues('guidance', { Forward: /2\.99|3\.00/, Left: /3\.99|4\.00/ });
    await expectText('Compass, not calibrated');
  });

  test('without a sensor, guidance follows the direction of travel', async () => {
    locationModule.watchDeviceHeading.mockRejectedValue(new Error('Heading updates not available'));
    await renderStakeout();
    await expectText('North up until you walk');
    await deliverFix(getSiteCoords(7, -4));
    await expectText('Walking direction');
    await expectValues('guidance', { Back: '7.00', Left: '4.00' });
  });
});
