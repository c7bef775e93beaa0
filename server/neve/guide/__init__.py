"""The guidebook: chapters of bilingual Markdown pages with images."""
