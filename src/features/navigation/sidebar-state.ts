import { create } from 'zustand';

export const useSidebarState = create(() => ({ isCollapsed: false }));

export function toggleSidebar(): void {
  useSidebarState.setState(({ isCollapsed }) => ({ isCollapsed: !isCollapsed }));
}
