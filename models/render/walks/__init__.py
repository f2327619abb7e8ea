"""Trial walks through places made only of held-out assets, for `npm run trials`."""
