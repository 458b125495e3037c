// From the screen, through the phone's tile store, to expo-file-system's mock of its native module.
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';

import { tileStore } from '@/platform/phone/map/tileStore';

import { layOutMap } from '../../support/mapSteps';
import { expectText, pressButton, pressText, renderProject } from '../../support/screenSteps';
import { buildSite } from '../../support/site';
import { MINIMAL_VECTOR_TILE } from '../../support/tileServer';

/** The tile of the site at zoom 14. */
const SITE_TILE = { z: 14, x: 15073, y: 9831 };

function listFiles(directory = Paths.document) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
}

/** The file that MapLibre would read for `SITE_TILE`. */
function getStyledTile() {
  const [template] = Object.values(screen.getByTestId('map').props.mapStyle.sources)
    .flatMap(({ tiles = [] }) => tiles)
    .filter((url) => url.startsWith(Paths.document.uri));
  return new File(template.replace(/\{(\w)\}/g, (_match, name) => SITE_TILE[name]));
}

test('a download resumes after a refusal and a full disk, is drawn from its files and is deleted', async () => {
  const requestTile = jest.fn(async () => new Response('', { status: 403 }));
  await renderProject('/capture', buildSite(), { tileStore, requestTile });
  await layOutMap();
  await pressButton('Layers');
  await pressText('Base map');
  await pressButton('Download offline map area');
  await pressButton('Download');
  await expectText(/^The map server refused the request/);
  expect(listFiles()).toEqual([]);

  requestTile.mockImplementation(async () => new Response(MINIMAL_VECTOR_TILE));
  const { write } = File.prototype;
  const failingWrite = jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.subarray(0, 1));
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
  await pressButton('Resume');
  await expectText(/^The map could not be saved/);

  failingWrite.mockRestore();
  await pressButton('Resume');
  await expectText('Harbour Street depot is ready to use offline');
  expect(new Set(listFiles().map(({ size }) => size))).toEqual(
    new Set([MINIMAL_VECTOR_TILE.length]),
  );
  await pressText('Harbour Street depot');
  await waitFor(() => expect([...getStyledTile().bytesSync()]).toEqual([...MINIMAL_VECTOR_TILE]));

  await pressButton('Close');
  await pressButton('Actions for Harbour Street depot');
  await pressText('Delete');
  await expectText('Delete Harbour Street depot?');
  await pressButton('Delete');
  await waitFor(() => expect(listFiles()).toHaveLength(0));
});
