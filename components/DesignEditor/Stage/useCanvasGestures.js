import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { toDegrees } from '../../../tools/designEditor/frameGeometry';
import { NO_GUIDES, transformFrame } from '../../../tools/designEditor/frameTransform';
import { findFrame, findGestureTarget } from '../../../tools/designEditor/hitTesting';
import { useEditor } from '../EditorContext';

const MIN_DRAG_DISTANCE = 4;
const IDENTITY_TRANSFORM = { translation: { x: 0, y: 0 }, scale: 1, rotation: 0 };

/**
 * Runs drag, pinch and rotation on the UI thread. Together they form one transform, which is shown
 * through `activeFrame` and `guides`, and becomes one edit when the last of them ends.
 */
export const useCanvasGestures = ({ scene, origin, onEditText }) => {
  const { design, selectLayer, updateLayer } = useEditor();
  const activeFrame = useSharedValue(null);
  const guides = useSharedValue(NO_GUIDES);
  const transform = useSharedValue(null);
  const activeGestureCount = useSharedValue(0);
  const touchDownPoint = useSharedValue(null);

  // The last frame stays until the design has it, so that the layer does not jump back.
  useEffect(() => {
    activeFrame.set(null);
  }, [activeFrame, design]);

  const commitFrame = ({ id, x, y, w, h, rotation, fontSize }) =>
    updateLayer(id, { x, y, w, h, rotation, ...(fontSize && { fontSize }) });

  const toCanvasPoint = (x, y) => {
    'worklet';
    return { x: (x - origin.left) / scene.scale, y: (y - origin.top) / scene.scale };
  };

  const startTransform = (point, isMultiTouch) => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    const target = findGestureTarget(scene, point, isMultiTouch);
    if (!transform.get() && target.frame) {
      transform.set({ ...target, ...IDENTITY_TRANSFORM });
      scheduleOnRN(selectLayer, target.frame.id);
    }
  };

  const updateTransform = (fields) => {
    'worklet';
    if (!transform.get()) {
      return;
    }
    transform.set({ ...transform.get(), ...fields });
    const result = transformFrame(transform.get(), scene);
    const hasSnapped = (axis) => result.guides[axis] !== null && guides.get()[axis] === null;
    if (hasSnapped('x') || hasSnapped('y')) {
      scheduleOnRN(selectionAsync);
    }
    activeFrame.set(result.frame);
    guides.set(result.guides);
  };

  const endTransform = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0 && transform.get()) {
      scheduleOnRN(commitFrame, transformFrame(transform.get(), scene).frame);
      transform.set(null);
      guides.set(NO_GUIDES);
    }
  };

  const pan = Gesture.Pan()
    .withTestId('pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => touchDownPoint.set(toCanvasPoint(x, y)))
    .onStart(({ numberOfPointers }) => startTransform(touchDownPoint.get(), numberOfPointers > 1))
    .onUpdate(({ translationX, translationY }) =>
      updateTransform({
        translation: { x: translationX / scene.scale, y: translationY / scene.scale },
      }),
    )
    .onEnd(endTransform);

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => startTransform(toCanvasPoint(focalX, focalY), true))
    .onUpdate(({ scale }) => updateTransform({ scale }))
    .onEnd(endTransform);

  const rotation = Gesture.Rotation()
    .onStart(({ anchorX, anchorY }) => startTransform(toCanvasPoint(anchorX, anchorY), true))
    .onUpdate((event) => updateTransform({ rotation: toDegrees(event.rotation) }))
    .onEnd(endTransform);

  const tap = Gesture.Tap()
    .withTestId('tap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const frame = findFrame(scene, toCanvasPoint(x, y));
      if (frame?.type === 'text' && frame.id === scene.selectedId) {
        onEditText();
      } else {
        selectLayer(frame?.id ?? null);
      }
    });

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
  return { gesture, activeFrame, guides };
};
