import { getUserMessage } from "@/utils/errors";
import { createStoreContext } from "./store-context";

export type MenuItem = {
  icon: string;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress(): void;
};

export type Menu = { title: string; message?: string; items: MenuItem[] };

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
};

export type Sheet = { id: number } & (
  ({ kind: "menu" } & Menu) | ({ kind: "confirmation" } & Confirmation)
);

export type Toast = {
  message: string;
  action?: { label: string; onPress(): void };
};

type OverlayState = {
  sheet: Sheet | null;
  toast: Toast | null;
  actions: {
    showMenu(menu: Menu): void;
    showConfirmation(confirmation: Confirmation): void;
    /** Does nothing when another sheet has replaced `sheetId`. */
    closeSheet(sheetId: number): void;
    showToast(toast: Toast): void;
    showError(error: unknown): void;
    /** Does nothing when another toast has replaced `toast`. */
    hideToast(toast: Toast): void;
  };
};

const [OverlayProvider, useOverlayState] = createStoreContext<OverlayState>(
  "OverlayStore",
  (set, get) => {
    let sheetCount = 0;
    return {
      sheet: null,
      toast: null,
      actions: {
        showMenu: (menu) =>
          set({ sheet: { ...menu, kind: "menu", id: ++sheetCount } }),
        showConfirmation: (confirmation) =>
          set({
            sheet: { ...confirmation, kind: "confirmation", id: ++sheetCount },
          }),
        closeSheet(sheetId) {
          if (get().sheet?.id === sheetId) set({ sheet: null });
        },
        showToast: (toast) => set({ toast }),
        showError: (error) =>
          set({ toast: { message: getUserMessage(error) } }),
        hideToast(toast) {
          if (get().toast === toast) set({ toast: null });
        },
      },
    };
  }
);

export { OverlayProvider };
export const useOverlayActions = () =>
  useOverlayState((state) => state.actions);
export const useSheet = () => useOverlayState((state) => state.sheet);
export const useToast = () => useOverlayState((state) => state.toast);
