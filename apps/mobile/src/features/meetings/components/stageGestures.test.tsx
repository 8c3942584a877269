import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Attendee } from '@/shared/services/meetings';

import {
  createOpenSnapshot,
  createTestAttendee,
  FakeMediaSession,
} from '../../../../testing/meetings';
import { pressButton } from '../../../../testing/pressButton';
import { renderElement } from '../../../../testing/render';
import { Stage } from './Stage';

const SIZE = { width: 300, height: 600 };

/** Returns a function that reads the tiles that the media session was last told to draw. */
async function renderStage(attendees: Attendee[]) {
  const media = new FakeMediaSession();
  await renderElement(
    <Stage
      session={{ context: { media: { session: media, Surface: () => null } } }}
      snapshot={createOpenSnapshot({ attendees })}
      size={SIZE}
      isMinimised={false}
    />,
  );
  return () => media.execute.mock.calls.flat().findLast((each) => each.type === 'setTiles')!.tiles;
}

function performGesture(testId: string, start: object, end: object) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

function dragBy(testId: string, translationX: number, translationY = 0) {
  return performGesture(
    testId,
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  );
}

function pinchTo(scale: number) {
  return performGesture('stage-pinch', { scale: 1 }, { scale });
}

describe('the self-view', () => {
  it.each([
    [-200, 400, { x: 8, y: 480 }],
    [-20, 20, { x: 208, y: 8 }],
  ])('dragged by %i, %i goes to the nearest corner', async (x, y, expectedPosition) => {
    const getTiles = await renderStage([createTestAttendee('A')]);

    await dragBy('tile-drag', x, y);

    expect(getTiles()[1]?.rectangle).toMatchObject(expectedPosition);
  });

  it('goes to the next corner when pressed', async () => {
    const getTiles = await renderStage([createTestAttendee('A')]);

    await pressButton('Move to the next corner');

    expect(getTiles()[1]?.rectangle).toMatchObject({ x: 208, y: 480 });
  });
});

describe('a shared screen', () => {
  const presenter = createTestAttendee('A', { isSharingScreen: true });

  it.each([
    [2, 2],
    [9, 4],
    [0.5, 1],
  ])('pinched to %d has the scale %d', async (scale, expectedScale) => {
    const getTiles = await renderStage([presenter]);

    await pinchTo(scale);

    expect(getTiles()[0]?.zoom?.scale).toBe(expectedScale);
  });

  it('pans no further than its edge while zoomed', async () => {
    const getTiles = await renderStage([presenter]);
    await pinchTo(2);

    await dragBy('stage-pan', 1000, 40);

    expect(getTiles()[0]?.zoom).toEqual({ scale: 2, translateX: SIZE.width / 2, translateY: 40 });
  });

  it('zooms with a button', async () => {
    const getTiles = await renderStage([presenter]);

    await pressButton('Zoom in');

    expect(getTiles()[0]?.zoom?.scale).toBe(2.5);
  });
});

it('turns to the next page of the grid with a swipe', async () => {
  const getTiles = await renderStage([...'ABCDEFG'].map((name) => createTestAttendee(name)));

  await dragBy('stage-pan', -100);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(getTiles().map(({ identity }) => identity)).toEqual(['F', 'G']);
});
