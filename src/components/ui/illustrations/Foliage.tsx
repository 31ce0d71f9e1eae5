import { Drawing } from '../Drawing';
import { BananaLeaf, Blossom, Monstera } from './parts/plants';

const VIEW_BOX = { x: 0, y: 0, width: 120, height: 130 };

/** Leaves for the bottom right corner of a card. */
export function Foliage({ width }: { width: number }) {
  return (
    <Drawing viewBox={VIEW_BOX} width={width}>
      <BananaLeaf x={96} y={170} angle={2} scale={0.95} green="light" />
      <Monstera x={92} y={160} angle={-32} scale={0.9} />
      <Blossom x={98} y={116} scale={0.9} />
    </Drawing>
  );
}
