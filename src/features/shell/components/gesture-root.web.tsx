// Gesture handling loads with the chart chunk, where each chart has its own root view.
export { Fragment as GestureRoot } from 'react';
