// Class names stay plain props here; the browser tests cover how they look.
