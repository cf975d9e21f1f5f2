import { create } from 'zustand';

/** The height of the active page's footer, above which toasts are shown. */
export const useToastClearance = create(() => ({ footerHeight: 0 }));
