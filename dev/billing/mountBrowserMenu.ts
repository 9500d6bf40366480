import type { MenuItem } from './menuItems';

/** Adds a dialog outside the app's root that Ctrl+M opens and Escape or a choice closes. */
export function mountBrowserMenu(items: MenuItem[]): void {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Dev menu';
  dialog.style.cssText = 'border: 0; border-radius: 8px; padding: 8px';

  for (const { name, callback } of items) {
    const button = document.createElement('button');
    button.textContent = name;
    button.style.cssText =
      'display: block; width: 100%; margin: 4px 0; padding: 8px; text-align: left';
    button.addEventListener('click', () => {
      dialog.close();
      callback();
    });
    dialog.append(button);
  }

  document.body.append(dialog);
  document.addEventListener('keydown', (event) => {
    if (event.ctrlKey && event.key === 'm') dialog.showModal();
  });
}
