// A page that buzzes the phone on every tap is a nuisance.
export function feelSelection(): void {}

export function feelSuccess(): void {}
