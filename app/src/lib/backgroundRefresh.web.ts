// A closed page runs nothing.

export function defineBackgroundRefresh(_work: () => Promise<boolean>): void {}

export async function setBackgroundRefresh(_isOn: boolean): Promise<void> {}
