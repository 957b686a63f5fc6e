/** How iOS's share extension opens the app. The native half crashes on one without the ending. */
export const SHARE_LINK = /^[\w.-]+:\/\/dataUrl=(\w+)[^#]*#(?:media|file|weburl|text)$/;
