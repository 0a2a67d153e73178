export const passcode = {};
