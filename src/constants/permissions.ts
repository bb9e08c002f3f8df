export const PERMISSION_NAMES = [
  "exactAlarms",
  "notifications",
  "batteryExemption",
  "hibernationExemption",
  "sms",
  "overlay",
  "fullScreenAlerts",
  "writeSettings",
  "contacts",
  "microphone",
  "notificationPolicy",
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  exactAlarms: "Exact alarms",
  notifications: "Notifications",
  batteryExemption: "Battery exemption",
  hibernationExemption: "Stay active when unused",
  sms: "Text messages",
  overlay: "Display over other apps",
  fullScreenAlerts: "Full-screen alerts",
  writeSettings: "System settings",
  contacts: "Contacts",
  microphone: "Microphone",
  notificationPolicy: "Do Not Disturb access",
};
