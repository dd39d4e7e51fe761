import { loadCanvasKit, loadFonts } from './loadAssets';

try {
  await Promise.all([loadCanvasKit(), loadFonts()]);
  const { startPreview } = await import('./startPreview');
  await startPreview();
} catch (error) {
  const message = document.createElement('p');
  message.id = 'start-error';
  message.innerText = `The preview could not start.\n${error}`;
  document.body.append(message);
  throw error;
}
