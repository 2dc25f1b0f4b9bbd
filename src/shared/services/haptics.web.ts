export const confirmByTouch = () => undefined;
