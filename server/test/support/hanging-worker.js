/** A skin model worker that never returns from a photo of one byte. */
export default function handleTask({ photo }) {
  while (photo.length === 1);
  return { status: 'retake', reason: 'no_face' };
}
