"""Automated weather stations and their recent readings."""
