"""The range's elevation model and map archives, and the queue that builds them."""
