import { createContext } from 'react';

/** How a field asks the page around it to bring it into view. */
export const Scrolling = createContext({ failedSaves: 0, revealError() {}, keepInView() {} });
