import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { withParamsRead, withParamsWritten } from '../urlParams';

const config = { screens: { Editor: 'editor/:id' } };

test('params of every type survive the address bar', () => {
  const params = {
    id: 'a b',
    start: 1_800_000_000_000,
    key: '',
    none: null,
    text: '~5 & more',
    draft: { errand: true },
  };
  const path = getPathFromState(withParamsWritten({ routes: [{ name: 'Editor', params }] }), config);
  expect(withParamsRead(getStateFromPath(path, config)).routes[0].params).toEqual(params);
});

test('a hand-typed address that only looks marked stays text', () => {
  expect(withParamsRead(getStateFromPath('/editor/1?text=~soon', config)).routes[0].params.text).toBe(
    '~soon',
  );
});
