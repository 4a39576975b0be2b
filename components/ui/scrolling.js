import { createContext, useContext } from 'react';

/** How a control asks the page around it to scroll. */
export const Scrolling = createContext({ failedSaves: 0, revealError() {}, keepInView() {}, toTop() {} });

export const useScrollToTop = () => useContext(Scrolling).toTop;
