// A browser's only feedback is a coarse buzz, so it gives none.
export function feelTap(): void {}
export function feelSuccess(): void {}
export function feelFailure(): void {}
