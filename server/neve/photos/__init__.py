"""Image processing, and the captioned photos of routes and guidebook pages."""
